import { type Html, html } from './html';

export function renderTable(className: string, headers: string[], rows: Html[]): Html {
  return html`<table class="${className}">
    <thead>
      <tr>
        ${headers.map(header => html`<th scope="col">${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderRow(cells: (Html | string)[], className = ''): Html {
  return html`<tr class="${className}">
    ${cells.map(cell => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderDetail(text: string): Html {
  return html`<span class="detail">${text}</span>`;
}
