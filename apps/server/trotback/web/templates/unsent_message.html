{# Part of the error page: keeps a message that was submitted without JavaScript. #}
{% set fields = find_unsent_message() %}
{% if fields %}
{{ render_inline_asset("form.css") }}
<form class="content stack" method="post">
  {% for name, value in fields.items() if name != "body" %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <label class="field">Your message wasn’t sent
    <textarea name="body" rows="3" required>{{ fields["body"] }}</textarea>
  </label>
  <button class="button">Try again</button>
</form>
{% endif %}
