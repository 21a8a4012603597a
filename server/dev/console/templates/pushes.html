<div id="push-list" data-live>
  {% for delivery, device in deliveries %}
  <div class="item row">
    {% if delivery.message.image_url %}
    <img src="{{ delivery.message.image_url }}" alt="Image preview" />
    {% endif %}
    <span class="grow">
      <strong>{{ delivery.message.title }}</strong>
      <span class="chip">{{ delivery.message.kind }}</span>
      <small>{{ delivery.message.body }}</small>
      <small>To {{ device.user.display_name }} · {{ device.label }}</small>
    </span>
    <form action="/dev/pushes/{{ delivery.id }}/replay">
      <button class="neutral">Replay</button>
    </form>
  </div>
  {% else %}
  <p class="muted">No pushes yet. Sign in to the app, then call or message that user.</p>
  {% endfor %}
</div>
