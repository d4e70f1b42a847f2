{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% block title %}I’m {{ profile.name }}{% endblock %}
{% block head %}
{{ render_inline_asset("form.css") }}
{{ render_inline_asset("profile.css") }}
{% endblock %}

{% block main %}
{% if profile.photo_path %}
<img class="cover" src="{{ profile.photo_path }}?w=640" alt="{{ profile.name }}" fetchpriority="high">
{% else %}
<div class="cover cover-placeholder">{{ render_icon(profile.species) }}</div>
{% endif %}
<div class="content stack">
  <header>
    <h1>I’m {{ profile.name }}</h1>
    <p class="secondary">
      {{- [profile.species_other or profile.species | capitalize, profile.breed] | select | join(" · ") -}}
    </p>
  </header>
  {% if profile.medical_alert %}
  <p class="notice warning">
    {{ render_icon("heart-pulse") }}<span><b>Medical alert.</b> {{ profile.medical_alert }}</span>
  </p>
  {% endif %}
  {% if thread_token %}
  <a class="notice success" href="/conversations/{{ thread_token }}">
    {{ render_icon("message-circle") }}<b>Open your conversation</b>
  </a>
  {% endif %}
  {% include "contact_form.html" %}

  {% set details = {
    "Temperament": profile.temperament_tags | join(", "),
    "Good to know": profile.temperament_note,
    "Colour": profile.colour,
    "Age": profile.age_months is not none
      and "%d y %d m" % (profile.age_months // 12, profile.age_months % 12),
    "Sex": profile.sex in ("male", "female") and profile.sex | capitalize,
  } %}
  {% if details.values() | select | list %}
  <dl class="card details">
    {% for label, value in details.items() if value %}
    <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
    {% endfor %}
  </dl>
  {% endif %}
  <small class="centered">Trotback passes your message on. You need no account.</small>
</div>
{% endblock %}

{% block scripts %}{{ render_inline_asset("message-form.js") }}{% endblock %}
