export const IMAGE_WIDTHS = [160, 320, 480, 800, 1200, 1600] as const;

/** The address of a stored image at the smallest served width that covers `pixels`. */
export function imageUrl(baseUrl: string, imagePath: string, pixels: number): string {
  const width = IMAGE_WIDTHS.find((served) => served >= pixels) ?? IMAGE_WIDTHS.at(-1);
  return `${baseUrl}/media/${imagePath}?width=${width}`;
}
