import type { PrintOptions } from 'expo-print'

import { PAGE_SIZE_MM } from '@/services/artwork'

const POINTS_PER_MM = 72 / 25.4
const A4_SIZE_POINTS = { width: 595, height: 842 }
const LETTER_SIZE_POINTS = { width: 612, height: 792 }
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export function buildPageHtml(imageUrl: string): string {
  return `<!doctype html>
<style>
  @page { margin: 0 }
  body { margin: 0 }
  img { display: block; width: ${PAGE_SIZE_MM.width}mm; max-width: 100%; margin: 11mm auto 0 }
</style>
<img src="${imageUrl}" alt="">`
}

/**
 * iOS lays the page out before the user picks a paper size, and its CSS millimetres print too
 * large. The side margins limit the image to its true width.
 */
export function getPaperOptions(regionCode: string | null): PrintOptions {
  const isLetter = regionCode !== null && LETTER_REGION_CODES.includes(regionCode)
  const paperSize = isLetter ? LETTER_SIZE_POINTS : A4_SIZE_POINTS
  const sideMargin = (paperSize.width - PAGE_SIZE_MM.width * POINTS_PER_MM) / 2
  return { ...paperSize, margins: { top: 0, bottom: 0, left: sideMargin, right: sideMargin } }
}
