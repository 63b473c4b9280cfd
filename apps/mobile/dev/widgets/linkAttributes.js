/** Returns the attributes that make an element open `url`. An inner link overrides an outer one. */
export function getLinkAttributes(url, onOpenUrl) {
  if (!url) return {};
  return {
    role: 'link',
    onClick(event) {
      event.stopPropagation();
      onOpenUrl(url);
    },
  };
}
