/* Narrower windows */

@media (width < 1240px) {
  .row:has(.row-details) {
    flex-wrap: wrap;
  }
  .row-details {
    display: flex;
    order: 1;
    gap: 6px 8px;
    width: 100%;
    padding-left: 52px;
  }
  .columns,
  .columns.review {
    grid-template-columns: minmax(0, 1fr);
  }
  .viewer {
    position: relative;
    top: 0;
    height: min(120vw, 560px);
  }
  .review-actions {
    position: static;
  }
  .filters {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .filters:not(.single) > :is(:first-child, :last-child) {
    grid-column: 1 / -1;
  }
}

@media (width < 860px) {
  .shell {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
    margin: 12px 16px 0;
    padding: 8px;
  }
  .brand {
    padding: 0;
  }
  .sidebar .menu-button {
    display: grid;
  }
  .sidebar:has([aria-expanded='false']) .menu,
  .wide-only {
    display: none;
  }
  .content {
    padding: 20px 16px 24px;
  }
  .card.padded {
    padding: 16px;
  }
  .page-title:first-child {
    flex-basis: auto;
  }
  .toast {
    top: 12px;
    width: auto;
  }
  .toast .note {
    align-items: center;
    min-height: 62px;
  }
  .tile:last-child:nth-child(odd) {
    grid-column: span 2;
  }
  .hero {
    padding: 20px;
  }
  .hero-counters {
    column-gap: 12px;
    font-size: 0.75rem;
  }
  .tile {
    padding: 12px;
  }
  .action-bar {
    bottom: 8px;
    padding: 12px 16px;
  }
  .action-bar .button {
    width: 100%;
  }
  .public {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .public-panel {
    align-items: start;
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  }
}

@media (width < 480px) {
  .field-pair {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 860px), (pointer: coarse) {
  :root {
    --compact-target-size: var(--target-size);
  }
  kbd,
  .shortcuts {
    display: none;
  }
  /* Safari on iOS zooms the page into a field with smaller text. */
  .control :is(input, select),
  .search input {
    font-size: 1rem;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
