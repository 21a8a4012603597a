<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Deskline dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/static/console.css" />
    <script type="module" src="/dev/static/console.js"></script>
  </head>
  <body>
    <header>
      <h1>Deskline dev console</h1>
      <p class="muted">Play the outside world, and see what the server sends to it.</p>
    </header>
    <main>
      {% for panel, content in contents %}
      <section aria-labelledby="{{ panel.name }}-title">
        <h2 id="{{ panel.name }}-title">{{ panel.title }}</h2>
        <div class="card">{{ content | safe }}</div>
      </section>
      {% endfor %}
    </main>
    <p id="error" role="alert" hidden></p>
  </body>
</html>
