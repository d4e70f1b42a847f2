{% from "icons.html" import render_icon %}
{% set CARE_ADVICE = {
  "dog": "keep them on a lead or behind a closed gate, away from roads.",
  "cat": "keep them in a quiet room or a box with air holes.",
} %}
<details class="card advice"{% if thread.messages | length == 1 %} open{% endif %}>
  <summary class="switch-row"><span><b>While you wait</b></span>{{ render_icon("chevron-down") }}</summary>
  <div class="stack">
    <ul>
      <li>If {{ thread.pet_name }} is with you, {{ CARE_ADVICE.get(thread.species, "keep them somewhere warm, quiet and secure.") }}</li>
      <li>Offer water but no food. Don’t chase: a frightened pet runs further.</li>
      <li>Hurt, or you can’t stay? A vet or shelter can help, and check for a microchip.</li>
    </ul>
    <label class="field">Your private link
      <input id="private-link" readonly value="{{ thread.url }}">
    </label>
    <small>Keep it to come back to the reply. Anyone with it can read and write here.</small>
    <div class="field-pair">
      <button class="button tonal" id="copy-link" hidden>{{ render_icon("copy") }} <span aria-live="polite">Copy link</span></button>
      <button class="button tonal" id="share-link" hidden>{{ render_icon("share-2") }} Share link</button>
    </div>
  </div>
</details>
{{ render_inline_asset("private-link.js") }}
