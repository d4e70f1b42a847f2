"""Development entry point of the background worker."""

from dev.wsgi import app
from trotback.scheduler import run_scheduler

run_scheduler(app)
