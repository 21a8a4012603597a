<p id="clock-time" data-live>
  <strong>{{ current_time.strftime("%A, %B %d, %H:%M") }}</strong>
  <small>{{ current_time.tzinfo }}</small>
</p>
<form action="/dev/clock" data-method="PUT" class="row">
  <label class="grow">New time <input type="datetime-local" name="currentTime" required /></label>
  <button>Set clock</button>
</form>
<form action="/dev/clock" data-method="PUT">
  <button class="neutral">Use the real time</button>
</form>
