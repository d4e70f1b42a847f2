"""Production entry point of the background worker: `python -m trotback.worker`."""

from trotback.scheduler import run_scheduler
from trotback.wsgi import app

if __name__ == "__main__":
    run_scheduler(app)
