const query = new URLSearchParams(window.location.search);

/** The phone's frame, sized by "?width=320&height=640", and the element that holds the panel. */
export default function PreviewPage() {
  return (
    <main className="preview-page">
      <iframe
        title="Phone"
        src="?screen"
        width={query.get("width") ?? 390}
        height={query.get("height") ?? 844}
      />
      <aside id="control-panel" aria-label="Phone controls" />
    </main>
  );
}
