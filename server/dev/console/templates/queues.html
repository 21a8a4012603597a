<div id="queue-list" data-live>
  {% for queue in queues %}
  <form action="/dev/queues/fill" class="item stack">
    <input type="hidden" name="extension" value="{{ queue.extension }}" />
    <div class="row">
      <span class="grow">
        <strong>{{ queue.name }}</strong>
        <span class="muted">Ext. {{ queue.extension }} · {{ queue.agent_ids | length }} signed in</span>
      </span>
      <span class="chip">{{ queue.waiting }} waiting</span>
    </div>
    {% if has_fake_gateway %}
    <div class="row">
      <button>Add a caller</button>
      <button class="neutral" name="callerCount" value="5">Add 5</button>
      {% if queue.waiting %}
      <button class="danger" formaction="/dev/queues/clear">Hang up all</button>
      {% endif %}
    </div>
    {% endif %}
  </form>
  {% endfor %}
</div>
