<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Exerta account</title>
    <script type="module" src="delete-account.js"></script>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f4f4f7;
        --card: #fff;
        --text: #262729;
        --muted: #66676b;
        --accent: #14766a;
        --error: #d70015;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #1e1f23;
          --card: #2b2d33;
          --text: #fafafa;
          --muted: #a6a7ad;
          --accent: #49c5b6;
          --error: #ff7a73;
        }
      }
      body {
        max-width: 28rem;
        margin: 6vh auto;
        padding: 0 1rem;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 system-ui,
          sans-serif;
        overflow-wrap: anywhere;
      }
      header {
        margin-bottom: 1rem;
        color: var(--accent);
        font-size: 1.5rem;
        font-weight: 800;
      }
      main {
        padding: 1.5rem;
        border-radius: 1.25rem;
        background: var(--card);
      }
      h1 {
        margin: 0;
        font-size: 1.5rem;
        line-height: 1.25;
      }
      p {
        color: var(--muted);
      }
      a {
        color: var(--accent);
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        min-height: 3rem;
        padding: 0 1rem;
        border-radius: 0.75rem;
        font: inherit;
      }
      input {
        margin: 0.25rem 0 1rem;
        border: 1px solid var(--muted);
        background: none;
      }
      button {
        border: 0;
        background: var(--accent);
        color: var(--card);
        font-weight: 700;
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.6;
      }
      #code-form button {
        background: var(--error);
      }
      [role='alert']:not(:empty) {
        margin-bottom: 1rem;
        color: var(--error);
      }
    </style>
  </head>
  <body>
    <header>Exerta</header>
    <main>
      <form id="email-form" method="post">
        <h1>Delete your account</h1>
        <p>
          This deletes your profile, workouts, reports, plans, posts, comments and photos. We’ll
          email you a code to confirm that it’s you.
        </p>
        <label
          >Email address <input name="email" type="email" autocomplete="email" required
        /></label>
        <div role="alert"></div>
        <button>Send code</button>
      </form>
      <form id="code-form" method="post" hidden>
        <h1>Check your email</h1>
        <p>
          We sent a code to <strong id="recipient"></strong>. Deleting your account can’t be undone.
        </p>
        <label
          >6-digit code
          <input name="code" inputmode="numeric" autocomplete="one-time-code" required
        /></label>
        <div role="alert"></div>
        <button>Delete my account</button>
        <p>No code? <a href="delete-account">Start again</a></p>
      </form>
      <section id="confirmation" role="status" hidden>
        <h1>Your account is deleted</h1>
        <p>To remove what is stored on your phone, uninstall Exerta.</p>
      </section>
    </main>
  </body>
</html>
