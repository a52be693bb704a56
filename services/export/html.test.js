import { html } from './html';

it('escapes a value in text', () => {
  expect(html`<p>${'<b>R&D</b>'}</p>`.source).toBe('<p>&lt;b&gt;R&amp;D&lt;/b&gt;</p>');
});

it('escapes a value in an attribute', () => {
  expect(html`<p title="${'"A"'}"></p>`.source).toBe('<p title="&quot;A&quot;"></p>');
});

it('escapes the values of nested markup once', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.source).toBe('<p><b>&amp;</b></p>');
});

it('escapes and joins the values of an array', () => {
  expect(html`<p>${['<', '>']}</p>`.source).toBe('<p>&lt;&gt;</p>');
});

it('omits absent values but keeps zero', () => {
  expect(html`<p>${[null, undefined, false, 0]}</p>`.source).toBe('<p>0</p>');
});
