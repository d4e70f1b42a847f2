{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% set REASON_LABELS = {
  "scam": "It’s a scam or a fake",
  "offensive": "The photo or text is offensive",
  "personal_details": "It shows someone’s personal details",
  "other": "Something else",
} %}
{% block title %}Report this page{% endblock %}
{% block head %}{{ render_inline_asset("form.css") }}{% endblock %}

{% block main %}
{% if is_sent %}
<div class="empty-state">
  <span class="disc">{{ render_icon("shield-check") }}</span>
  <h1>Thank you. We have your report</h1>
  <a class="text-link" href="/t/{{ code }}">Back to {{ pet_name }}</a>
</div>
{% else %}
<div class="content stack">
  <h1>Report this page</h1>
  <p class="secondary">Your report goes to the people who run Trotback. {{ pet_name }}’s owner won’t see it.</p>
  <form class="card stack" method="post" action="/report/{{ code }}">
    <input type="hidden" name="id" value="{{ form.id }}">
    <div role="radiogroup" aria-labelledby="reason-heading">
      <h2 id="reason-heading">What’s wrong?</h2>
      {% for reason, label in REASON_LABELS.items() %}
      <label class="switch-row">
        <input type="radio" name="reason" value="{{ reason }}" required
          {%- if form.values.get("reason") == reason %} checked{% endif %}>
        <span>{{ label }}</span>
      </label>
      {% endfor %}
    </div>
    <label class="field">Tell us more (optional)
      <textarea name="details" rows="3">{{ form.values.get("details", "") }}</textarea>
    </label>
    {% for message in form.errors.values() %}
    <p class="field-error" role="alert">{{ message }}</p>
    {% endfor %}
    <button class="button">{{ render_icon("flag") }} Send report</button>
  </form>
  <a class="text-link" href="/t/{{ code }}">Back to {{ pet_name }}</a>
</div>
{% endif %}
{% endblock %}
