:root {
  color-scheme: light dark;
  --page: light-dark(#dad8e6, #07060c);
  --card: light-dark(#ffffff, #1d1a2c);
  --text: light-dark(#181527, #f4f2fb);
  --secondary-text: light-dark(#625e78, #a9a4c0);
  --divider: light-dark(#e5e3ee, #302c45);
  --accent: light-dark(#5b3df5, #ae9dff);
  --accent-tint: light-dark(#e9e4ff, #2e2659);
  --danger: light-dark(#c81e2b, #ff8087);
}

/* Inter is closer to the phones' system fonts than most desktop defaults are. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
}

/* A phone draws no scroll bar gutter and no focus ring around a text field. */
body * {
  scrollbar-width: none;
}
input:not(#control-panel *) {
  outline: none;
}

.preview-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px;
  align-items: flex-start;
  justify-content: center;
  padding: 20px;
  overflow: auto;
  background: var(--page);
}
.preview-page iframe {
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 1px var(--divider),
    0 16px 48px #18152733;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  gap: 4px;
  align-items: center;
  height: 39px;
  padding-block-start: 8px;
  padding-inline: 44px 28px;
  color: var(--text);
  pointer-events: none;
}
.status-bar::before {
  content: "9:41";
  flex: 1;
  font-size: 16px;
  font-weight: 600;
}
.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}
.background-cover,
.system-dialog-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  color: var(--text);
}
.background-cover {
  background: var(--page);
}
.system-dialog-backdrop {
  background: #00000066;
}
.system-dialog {
  width: 280px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 0 0 1px var(--divider);
  text-align: center;
  overflow-wrap: anywhere;
}
.system-dialog h2 {
  margin: 20px 16px 0;
  font-size: 17px;
  font-weight: 600;
}
.system-dialog p {
  margin: 6px 16px 18px;
  font-size: 13px;
  line-height: 1.4;
  white-space: pre-line;
}
.system-dialog button {
  display: block;
  width: 100%;
  padding: 12px;
  border: 0;
  border-top: 1px solid var(--divider);
  background: none;
  color: var(--accent);
  font-size: 16px;
  cursor: pointer;
}
.system-dialog .destructive {
  color: var(--danger);
}

.map-attribution {
  position: absolute;
  left: 0;
  padding: 4px 16px;
  font-size: 9px;
  pointer-events: none;
}
.map-circle {
  position: absolute;
  left: 0;
  box-sizing: border-box;
  border: 1px solid;
  border-radius: 50%;
  transform: translate(-50%, -50%);
  pointer-events: none;
}
