# One image for the API, the call worker and Celery. The build context is server/.
FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
RUN useradd --uid 10001 deskline && install -d -o deskline /var/lib/deskline/media
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY . .
# The service user cannot write bytecode, so each process would compile the sources again.
RUN python -m compileall -q deskline
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 MEDIA_DIRECTORY=/var/lib/deskline/media
USER deskline
CMD ["gunicorn", "--bind", "0.0.0.0:8000"]
