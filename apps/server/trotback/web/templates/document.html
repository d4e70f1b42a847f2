{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% block head %}
{{ render_inline_asset("form.css") }}
{{ render_inline_asset("document.css") }}
{% endblock %}
{% block main %}
<div class="document stack">
  <a class="wordmark" href="/">{{ render_icon("other") }} Trotback</a>
  <h1>{{ self.title() }}</h1>
  {% block content %}{% endblock %}
  <nav aria-label="About Trotback">
    <a href="/privacy">Privacy notice</a>
    <a href="/terms">Terms of use</a>
    <a href="/delete-account">Delete account</a>
  </nav>
</div>
{% endblock %}
