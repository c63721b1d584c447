#control-panel {
  display: grid;
  gap: 8px;
  width: 420px;
  color: var(--text);
  font-size: 13px;
  accent-color: var(--accent);
}
#control-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--card);
}
#control-panel :is(h2, p, ul, form, .full-width) {
  width: 100%;
  margin: 0;
}
#control-panel :is(h2, p, .stacked) {
  color: var(--secondary-text);
}
#control-panel h2 {
  font-size: 11px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
#control-panel form {
  display: flex;
  gap: 8px;
  align-items: flex-end;
}
#control-panel label {
  display: flex;
  gap: 4px;
  align-items: center;
}
#control-panel .stacked {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  font-size: 12px;
}
#control-panel :is(input:not([type]), [type="number"], select) {
  padding: 6px 8px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--card);
  font-size: 13px;
}
#control-panel :is(input:not([type]), [type="range"]) {
  flex: 1;
}
#control-panel section > .stacked {
  flex-basis: 30%;
}
#control-panel [type="checkbox"] {
  margin: 0;
}
#control-panel a {
  color: var(--accent);
}
#control-panel button {
  min-width: 60px;
  padding: 7px 12px;
  border: 0;
  border-radius: 15px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
#control-panel ul {
  display: grid;
  gap: 6px;
  max-height: 120px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  overflow-wrap: anywhere;
  scrollbar-width: thin;
}
#control-panel li button {
  width: 100%;
  color: var(--text);
  font-weight: 400;
  text-align: start;
}
