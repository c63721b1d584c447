export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --page: #f3f2f8; --card: #ffffff; --text: #181527; --secondary: #625e78;
  --divider: #e5e3ee; --accent: #5b3df5; --accent-fill: #5b3df5; --accent-tint: #e9e4ff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #100e1a; --card: #1d1a2c; --text: #f4f2fb; --secondary: #a9a4c0;
    --divider: #302c45; --accent: #ae9dff; --accent-fill: #6a4dff; --accent-tint: #2e2659;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 32rem; margin: 0 auto; padding: 24px 16px;
  background: var(--page); color: var(--text); overflow-wrap: break-word;
  font: 1rem/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
header { display: flex; align-items: center; gap: 10px; font-size: 1.2rem; font-weight: 700; }
main { display: flex; flex-direction: column; gap: 16px; margin: 24px 0; }
h1 { font-size: 1.875rem; font-weight: 800; line-height: 1.2; text-wrap: balance; }
h2 { font-size: 1rem; font-weight: 700; }
p { color: var(--secondary); }
a { color: var(--accent); font-weight: 600; text-decoration: none; }
a:active { opacity: 0.7; }
a:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
section {
  display: flex; flex-direction: column; gap: 8px;
  padding: 20px; border-radius: 20px; background: var(--card);
}
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 24px; }
footer a { padding: 12px 0; font-size: 0.875rem; }
.button {
  display: flex; align-items: center; justify-content: center; min-height: 52px;
  padding: 8px 16px; border-radius: 26px; background: var(--accent-tint);
  text-align: center; overflow-wrap: anywhere;
}
.button.filled { background: var(--accent-fill); color: #ffffff; }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 4px; }
.buttons .button { flex: 1 1 8.5rem; }
.code {
  padding: 4px 0; color: var(--text); font-size: 1.875rem; font-weight: 800;
  letter-spacing: 0.1em; text-align: center; -webkit-user-select: all; user-select: all;
}
.illustration { width: 100%; border-radius: 20px; background: var(--card); }
.streets { fill: none; stroke: var(--divider); stroke-width: 6; }
.radius { fill: var(--accent-tint); stroke: var(--accent); opacity: 0.85; }
.route { fill: none; stroke: var(--accent); stroke-width: 3; stroke-dasharray: 0 8; stroke-linecap: round; }
`;
