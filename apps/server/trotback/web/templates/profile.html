{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% set report = profile.lost_report %}
{% set area_text = " near " ~ report.area.label if report and report.area and report.area.label else "" %}
{% block title %}{{ "LOST:" if report else "I’m" }} {{ profile.name }}{% endblock %}
{% block head %}
{% if report %}
<meta property="og:type" content="website">
<meta property="og:site_name" content="Trotback">
<meta property="og:url" content="{{ public_base_url }}/t/{{ profile.code }}">
<meta property="og:title" content="LOST{{ area_text }}: have you seen {{ profile.name }}?">
<meta property="og:description" content="{{ report.description or 'Tell the owner here. You need no account.' }}">
{% if profile.photo_path %}
<meta property="og:image" content="{{ public_base_url }}{{ profile.photo_path }}?w=1280">
<meta property="og:image:alt" content="{{ profile.name }}">
<meta name="twitter:card" content="summary_large_image">
{% endif %}
{% endif %}
{{ render_inline_asset("form.css") }}
{{ render_inline_asset("profile.css") }}
{% endblock %}

{% block main %}
{% if report %}
<p class="lost-banner">
  {{ render_icon("triangle-alert") }}
  <span><b>LOST</b> · last seen{{ area_text }}{{ "," if area_text }} {{ report.last_seen_at | format_time_ago }}</span>
</p>
{% endif %}
{% if profile.photo_path %}
<a href="{{ profile.photo_path }}?w=1280" title="See the whole photo">
  <img class="cover" src="{{ profile.photo_path }}?crop=banner" alt="{{ profile.name }}" fetchpriority="high">
</a>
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
  {% if report and report.description %}
  <section class="card stack">
    <h2>From the owner</h2>
    <p class="lost-description">{{ report.description }}</p>
  </section>
  {% endif %}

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
  <a class="text-link" href="/report/{{ profile.code }}">{{ render_icon("flag") }} Report this page</a>
</div>
{% endblock %}

{% block scripts %}
{{ render_inline_asset("message-form.js") }}
{% if report and profile.source == "tag" and is_finder_visit %}
<div hidden data-scan-path="/public/{{ profile.code }}/scans" data-finder-token="{{ finder_token }}"></div>
{{ render_inline_asset("scan-alert.js") }}
{% endif %}
{% endblock %}
