{% from "icons.html" import render_icon %}

{% set TEXT_FIELD_NAMES = ["body", "seenLocation", "senderName", "contactShared"] %}
{% set SIGHTING_AGE_LABELS = {
  "": "Just now",
  "15": "About 15 minutes ago",
  "30": "About 30 minutes ago",
  "60": "About an hour ago",
  "120": "About 2 hours ago",
  "240": "About 4 hours ago",
  "480": "About 8 hours ago",
  "720": "About 12 hours ago",
  "1440": "This time yesterday",
  "2880": "2 days ago",
  "4320": "3 days ago",
  "10080": "A week ago",
} %}

{% macro render_error_attributes(form, name) %}
 aria-describedby="{{ name }}-error"{% if name in form.errors %} aria-invalid="true"{% endif %}
{% endmacro %}

{# Rendered even without a message, so that send-message.js can fill it. #}
{% macro render_error(name, message) %}
<p class="field-error" id="{{ name }}-error" data-field="{{ name }}" role="alert">{{ message }}</p>
{% endmacro %}

{% macro render_sighting_fields(form) %}
<details{% if form.values.get("seenLocation") or form.values.get("seenMinutesAgo") %} open{% endif %}>
  <summary class="switch-row">{{ render_icon("clock") }}<span>Seen earlier or elsewhere?</span>{{ render_icon("chevron-down") }}</summary>
  <div class="stack">
    <label class="field">When
      <select name="seenMinutesAgo">
        {% for minutes, label in SIGHTING_AGE_LABELS.items() %}
        <option value="{{ minutes }}"{% if form.values.get("seenMinutesAgo") == minutes %} selected{% endif %}>{{ label }}</option>
        {% endfor %}
      </select>
      {{ render_icon("chevron-down") }}
    </label>
    <label class="field">Where
      <input name="seenLocation" placeholder="Street or landmark" autocomplete="off"
        value="{{ form.values.get('seenLocation', '') }}"{{ render_error_attributes(form, "seenLocation") }}>
    </label>
  </div>
</details>
{{ render_error("seenLocation", form.errors["seenLocation"]) }}
{% endmacro %}

{% macro render_message_fields(form, submit_label, is_pet_lost) %}
<input type="hidden" name="id" value="{{ form.id }}">
<input type="hidden" name="lat" value="{{ form.values.get('lat', '') }}">
<input type="hidden" name="lng" value="{{ form.values.get('lng', '') }}">
<textarea name="body" rows="2" required aria-label="Message" placeholder="Write a message"
  {{- render_error_attributes(form, "body") }}>{{ form.values.get("body", "") }}</textarea>
{{ render_error("body", form.errors["body"]) }}
<div>
  <label class="switch-row" data-needs-script hidden>
    {{ render_icon("map-pin") }}
    <span>Share my location <small id="location-status" role="status"></small></span>
    <input type="checkbox" role="switch" name="shareLocation"
      {%- if "shareLocation" in form.values %} checked{% endif %}>
  </label>
  {% if is_pet_lost %}{{ render_sighting_fields(form) }}{% endif %}
</div>
<small>Optional. Or read the reply on this page.</small>
<div class="field-pair">
  <input name="senderName" autocomplete="given-name" aria-label="Your name" placeholder="Your name"
    value="{{ form.values.get('senderName', '') }}"{{ render_error_attributes(form, "senderName") }}>
  <input name="contactShared" autocomplete="tel" inputmode="email" autocapitalize="none"
    aria-label="Phone or email" placeholder="Phone or email"
    value="{{ form.values.get('contactShared', '') }}"{{ render_error_attributes(form, "contactShared") }}>
</div>
{{ render_error("senderName", form.errors["senderName"]) }}
{{ render_error("contactShared", form.errors["contactShared"]) }}
<div class="send-bar stack">
  {% set other_field_name = form.errors | reject("in", TEXT_FIELD_NAMES) | first %}
  {{ render_error("form", form.errors[other_field_name] if other_field_name) }}
  <button class="button" id="send-button">{{ render_icon("send") }} {{ submit_label }}</button>
</div>
<small class="centered">By sending, you accept the <a href="/terms">terms</a> and <a href="/privacy">privacy notice</a>.</small>
{{ render_inline_asset("send-message.js") }}
{% endmacro %}
