const LARGEST_WIDTH = 1600;
const IMAGE_WIDTHS = [160, 320, 480, 800, 1200, LARGEST_WIDTH];

/** The smallest served width that covers `pixels`. */
export function servedWidth(pixels: number): number {
  return IMAGE_WIDTHS.find((width) => width >= pixels) ?? LARGEST_WIDTH;
}

export function imageUrl(baseUrl: string, imagePath: string, pixels: number): string {
  return `${baseUrl}/media/${imagePath}?width=${servedWidth(pixels)}`;
}
