{% from "icons.html" import render_icon %}

{% macro render_error_attributes(form, name) %}
{% if name in form.errors %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}
{% endmacro %}

{% macro render_field_error(form, name) %}
{% if name in form.errors %}
<p class="field-error" id="{{ name }}-error" role="alert">{{ form.errors[name] }}</p>
{% endif %}
{% endmacro %}

{% macro render_message_fields(form, submit_label) %}
<input type="hidden" name="id" value="{{ form.id }}">
<input type="hidden" name="lat" value="{{ form.values.get('lat', '') }}">
<input type="hidden" name="lng" value="{{ form.values.get('lng', '') }}">
<textarea name="body" rows="2" required aria-label="Message" placeholder="Write a message"
  {{- render_error_attributes(form, "body") }}>{{ form.values.get("body", "") }}</textarea>
{{ render_field_error(form, "body") }}
<label class="switch-row" data-needs-script hidden>
  {{ render_icon("map-pin") }}
  <span>Share my location <small id="location-status" role="status"></small></span>
  <input type="checkbox" role="switch" name="shareLocation"
    {%- if "shareLocation" in form.values %} checked{% endif %}>
</label>
<small>Optional. Or read the reply on this page.</small>
<div class="field-pair">
  <input name="senderName" autocomplete="given-name" aria-label="Your name" placeholder="Your name"
    value="{{ form.values.get('senderName', '') }}"{{ render_error_attributes(form, "senderName") }}>
  <input name="contactShared" autocomplete="tel" inputmode="email" autocapitalize="none"
    aria-label="Phone or email" placeholder="Phone or email"
    value="{{ form.values.get('contactShared', '') }}"{{ render_error_attributes(form, "contactShared") }}>
</div>
{% for name in form.errors if name != "body" %}{{ render_field_error(form, name) }}{% endfor %}
<p class="field-error" id="send-error" role="alert" hidden>Offline — try again</p>
<button class="button">{{ render_icon("send") }} {{ submit_label }}</button>
{% endmacro %}
