import { html } from "./html.js";

const LOGO_SHAPES = html`
  <g transform="translate(18 18) scale(0.36)">
    <rect x="-50" y="-50" width="100" height="100" rx="27" fill="#5B3DF5" />
    <path d="M0-38 29-16V9L0 39-29 9V-16Z" fill="#FFFFFF" />
    <circle cy="-3" r="14" fill="#FFB020" stroke="#FFE9C2" stroke-width="6" />
  </g>
`;

function renderPin(position, color) {
  return html`
    <g transform="translate(${position})">
      <path d="M-8 20l8 11 8-11z" fill="${color}" />
      <circle r="23" fill="${color}" />
      <circle cy="-6" r="6" fill="#FFFFFF" />
      <path d="M-11 13a11 10 0 0 1 22 0z" fill="#FFFFFF" />
    </g>
  `;
}

export const LOGO = html`<svg width="36" height="36" aria-hidden="true">${LOGO_SHAPES}</svg>`;

export const INVITE_ILLUSTRATION = html`
  <svg class="illustration" viewBox="0 0 358 150" aria-hidden="true">
    <path class="streets" d="M-9 50L367 0M-9 112L367 62M-9 174L367 124" />
    <path class="streets" d="M20-9l22 168M105-9l22 168M225-9l22 168M315-9l22 168" />
    <circle class="radius" cx="179" cy="78" r="48" />
    <path class="route" d="M68 88q34 28 88 0M290 120q-44 4-88-30" />
    <g transform="translate(157 56) scale(1.22)">${LOGO_SHAPES}</g>
    ${renderPin("66 52", "#C2367A")} ${renderPin("292 84", "#0B7285")}
  </svg>
`;
