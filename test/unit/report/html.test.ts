import { html } from "@/lib/report/html";

describe("html", () => {
  it("escapes the characters that end text or an attribute value", () => {
    expect(html`${`<>&"'`}`.markup).toBe("&#60;&#62;&#38;&#34;&#39;");
  });

  it("escapes a nested template only once", () => {
    expect(html`<p>${html`<b>${"&"}</b>`}</p>`.markup).toBe("<p><b>&#38;</b></p>");
  });

  it("escapes the strings of nested lists", () => {
    expect(html`${["<", [">"]]}`.markup).toBe("&#60;&#62;");
  });

  it("renders 0 but omits false, null and undefined", () => {
    expect(html`${[0, false, null, undefined]}`.markup).toBe("0");
  });
});
