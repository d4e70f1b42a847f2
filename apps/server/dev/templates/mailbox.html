{% extends "base.html" %}
{% block title %}Mailbox{% endblock %}
{% block head %}<meta http-equiv="refresh" content="5">{% endblock %}
{% block main %}
<div class="content stack">
  <h1>Mailbox</h1>
  {% for entry in entries %}
  <article class="card stack">
    <small>{{ entry.type | capitalize }} to {{ entry.recipient }}</small>
    <b>{{ entry.title }}</b>
    {% for paragraph in entry.body.split("\n\n") %}<p>{{ paragraph }}</p>{% endfor %}
  </article>
  {% else %}
  <p class="secondary">Emails and pushes that the development server sends appear here.</p>
  {% endfor %}
</div>
{% endblock %}
