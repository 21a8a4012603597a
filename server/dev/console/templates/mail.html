<div id="mail-list" data-live>
  {% for email in emails %}
  <details class="item">
    <summary class="row">
      <span class="grow">
        <strong>{{ email.subject }}</strong>
        <small>{{ email.to }}</small>
      </span>
      {% if email.code %}<span class="chip">{{ email.code }}</span>{% endif %}
    </summary>
    <pre>{{ email.body }}</pre>
  </details>
  {% else %}
  <p class="muted">No mail yet. Sign-in, reset and invitation codes appear here.</p>
  {% endfor %}
</div>
