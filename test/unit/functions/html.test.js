import { html } from "../../../functions/web/html.js";

test("escapes interpolated text", () => {
  expect(html`<p>${`<b>"Mum's" & Dad`}</p>`.markup).toBe(
    "<p>&lt;b&gt;&quot;Mum&#39;s&quot; &amp; Dad</p>",
  );
});

test("inserts nested templates without escaping them twice", () => {
  const children = [html`<b>${"&"}</b>`, "<"];
  expect(html`<p>${children}</p>`.markup).toBe("<p><b>&amp;</b>&lt;</p>");
});
