/** Any content item. The content build sets `free` by the rules of the free tier. */
export interface GatedContent {
  free: boolean;
}

/** The one access decision. Every route to content passes through it. */
export function canAccessContent(item: GatedContent, isPremium: boolean): boolean {
  return item.free || isPremium;
}
