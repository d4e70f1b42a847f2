<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, email=no, address=no">
  <title>{% block title %}{% endblock %} · Trotback</title>
  <link rel="icon" href="/static/favicon.svg">
  {{ render_inline_asset("base.css") }}
  {% block head %}{% endblock %}
</head>
<body>
  <main>{% block main %}{% endblock %}</main>
  {% block scripts %}{% endblock %}
</body>
</html>
