from datetime import date
from typing import Protocol


class AgeColumns(Protocol):
    birth_date: date | None
    age_estimate_months: int | None
    age_estimated_on: date | None


def count_whole_months(start_date: date, end_date: date) -> int:
    month_count = (end_date.year - start_date.year) * 12 + end_date.month - start_date.month
    if end_date.day < start_date.day:
        month_count -= 1
    return max(month_count, 0)


def compute_age_months(pet: AgeColumns, today: date) -> int | None:
    if pet.birth_date is not None:
        return count_whole_months(pet.birth_date, today)
    if pet.age_estimate_months is None:
        return None
    return pet.age_estimate_months + count_whole_months(pet.age_estimated_on or today, today)
