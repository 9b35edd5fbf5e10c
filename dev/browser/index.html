<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stockslip</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./desk.css" />
    <script>
      const shown = new URLSearchParams(location.search).get('as');
      const small = matchMedia('(max-width: 760px)');
      const {dataset, classList} = document.documentElement;
      if (shown) dataset.as = shown;
      small.onchange = () =>
        classList.toggle('filled', small.matches || shown === 'desk');
      small.onchange();
    </script>
  </head>
  <body>
    <!-- In a frame of its own, the app's window and modals are the size of the phone. -->
    <main class="phone">
      <iframe name="phone" title="Stockslip" src="./phone.html"></iframe>
    </main>
    <label class="pull-tab">
      <input
        type="checkbox"
        aria-label="Show the test logins, mailbox, printer and switches"
      />
      DEV
    </label>
    <aside id="panels" aria-label="Around the phone"></aside>
  </body>
</html>
