/*
 * A phone keeps a covered screen's layout. The web navigator sets `display: none`, under which
 * FlashList measures each row as 0 px high and mounts them all.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
