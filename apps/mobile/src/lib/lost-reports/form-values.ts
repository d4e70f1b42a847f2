import { z } from 'zod'

import { lostReportText } from '@/i18n/lost-reports'
import { placesText } from '@/i18n/places'
import maxLengths from '@/lib/api/max-lengths.json'
import type { Schemas } from '@/lib/api/types'
import type { SelectedLocation } from '@/lib/device-location'
import { DEFAULT_RADIUS_KM, RADIUS_STEPS_KM } from '@/lib/distance'
import { createTextSchema } from '@/lib/validation'

/** The value of a LastSeenField. Null stands for the moment of sending. */
export const seenAtSchema = z
  .date()
  .refine(date => date <= new Date(), lostReportText.futureTime)
  .nullable()

export const reportFormSchema = z.object({
  lastSeenAt: seenAtSchema,
  location: z.custom<SelectedLocation | null>(Boolean, placesText.locationRequired),
  radiusKm: z.literal(RADIUS_STEPS_KM),
  description: createTextSchema(maxLengths.LostReportCreateRequest.description),
})

export type ReportFormValues = z.infer<typeof reportFormSchema>
export type ReportFields = Omit<Schemas['LostReportCreateRequest'], 'id'>

export function buildReportFormValues(
  report: Schemas['LostReportResponse'] | null
): ReportFormValues {
  if (!report)
    return { lastSeenAt: null, location: null, radiusKm: DEFAULT_RADIUS_KM, description: '' }
  const { lat, lng, areaLabel, locationSource, radiusKm } = report
  return {
    lastSeenAt: new Date(report.lastSeenAt),
    location: { lat, lng, label: areaLabel, source: locationSource },
    radiusKm,
    description: report.description ?? '',
  }
}

export function buildReportFields(values: ReportFormValues): ReportFields {
  const { lastSeenAt, location, radiusKm, description } = values
  if (!location) throw new Error('values.location is null: validate with reportFormSchema first')
  return {
    lastSeenAt: lastSeenAt?.toISOString(),
    lat: location.lat,
    lng: location.lng,
    locationSource: location.source,
    radiusKm,
    description: description || null,
  }
}
