from sqlalchemy import text

from trotback.database import Base, db


def delete_all_rows():
    db.session.rollback()
    db.session.execute(text(";".join(f"DELETE FROM {name}" for name in Base.metadata.tables)))
    db.session.commit()


def create_snapshot():
    """Return the rows of each table as JSON."""
    return {
        name: db.session.scalar(text(f"SELECT CAST(json_agg({name}) AS text) FROM {name}"))
        for name in Base.metadata.tables
    }


def restore_snapshot(snapshot):
    delete_all_rows()
    # One statement, so that foreign keys are checked after all the inserts.
    inserts = ", ".join(
        f"new_{name} AS (INSERT INTO {name} "
        f"SELECT * FROM json_populate_recordset(CAST(NULL AS {name}), CAST(:{name} AS json)))"
        for name in snapshot
    )
    db.session.execute(text(f"WITH {inserts} SELECT 1"), snapshot)
    db.session.commit()
