<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>A likeness of the widgets</title>
  <style>
    * {
      box-sizing: border-box;
      min-width: 0;
    }
    body {
      display: flex;
      flex-wrap: wrap;
      gap: 24px;
      margin: 0;
      padding: 24px;
      background: #3d3a55;
      color: #fff;
      font:
        15px/1.2 -apple-system,
        Roboto,
        Inter,
        system-ui,
        sans-serif;
    }
    main {
      flex: 1 1 720px;
      max-width: 760px;
    }
    h1 {
      margin: 0;
      font-size: 20px;
    }
    h2 {
      font-size: 15px;
    }
    form {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 12px;
    }
    button,
    input {
      min-height: 44px;
      font: inherit;
    }
    button {
      padding: 0 16px;
      border: 0;
      border-radius: 22px;
    }
    #widgets {
      display: flex;
      flex-wrap: wrap;
      gap: 0 40px;
    }
    #iphone,
    #android {
      display: flex;
      flex-wrap: wrap;
      gap: 16px 22px;
      width: 338px;
    }
    .widget {
      display: grid;
      grid-template: 100% / 100%;
      overflow: hidden;
      color: inherit;
      text-decoration: none;
    }
    .widget svg {
      display: block;
      width: 100%;
    }
    #app {
      width: 390px;
      height: 780px;
      border: 0;
      border-radius: 24px;
    }
  </style>
  <main>
    <h1>A likeness of the widgets</h1>
    <p>
      These are the views that each phone is given for the account in the app on this page. A browser draws
      them here, so type, icons and spacing differ on a phone.
    </p>
    <form>
      <label for="time">Without new data</label>
      <input id="time" type="range" min="0" max="0" value="0" />
      <output id="when">Waiting for the app…</output>
      <button id="refresh" type="button">Refresh as in the background</button>
    </form>
    <div id="widgets">
      <section>
        <h2>iPhone</h2>
        <div id="iphone"></div>
      </section>
      <section>
        <h2>Android</h2>
        <div id="android"></div>
      </section>
    </div>
  </main>
  <iframe id="runtime" hidden srcdoc="<script src='/widget-runtime.js'></script>"></iframe>
  <iframe id="app" name="app" title="The app" src="/"></iframe>
</html>
