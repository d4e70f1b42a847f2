import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import { useIsOnline } from '@/hooks/use-connectivity'
import { getResponseData } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { loadFinderToken } from '@/lib/finder/finder-token'
import { saveThread } from '@/lib/finder/saved-threads'
import { useServices } from '@/providers/ServicesProvider'
import { useApi, useSessionState } from '@/providers/SessionProvider'
import type { SecureStorage } from '@/services/storage'
import { showErrorToast } from '@/store/toast-store'

/** What anyone may see of a pet, and how the viewer is related to it. */
export type PublicProfile = Schemas['PublicProfileResponse'] & Schemas['ProfileViewerResponse']

interface FinderParams {
  path: { code: string }
  header: { 'x-finder-token': string }
}

async function buildFinderParams(code: string, storage: SecureStorage): Promise<FinderParams> {
  return { path: { code }, header: { 'x-finder-token': await loadFinderToken(storage) } }
}

export function usePublicProfile(code: string): UseQueryResult<PublicProfile> {
  const api = useApi()
  const { secureStorage } = useServices()
  return useQuery({
    queryKey: queryKeys.publicProfile(code),
    queryFn: async () => {
      const params = await buildFinderParams(code, secureStorage)
      const [profile, viewer] = await Promise.all([
        getResponseData(api.GET('/public/{code}', { params: { path: params.path } })),
        getResponseData(api.GET('/public/{code}/viewer', { params })),
      ])
      return { ...profile, ...viewer }
    },
    // A later visit must not begin with a revoked profile or an outdated LOST banner.
    gcTime: 0,
  })
}

/** Tells the owner of a lost pet that its tag was opened. The server counts a finder once. */
export function useScanAlert({ code, source, lostReport, ownPetId }: PublicProfile): void {
  const api = useApi()
  const { secureStorage } = useServices()
  const isOnline = useIsOnline()
  const { mutate: sendScanAlert } = useMutation({
    mutationFn: async () =>
      api.POST('/public/{code}/scans', { params: await buildFinderParams(code, secureStorage) }),
  })
  const isAlertDue = lostReport !== null && source === 'tag' && !ownPetId

  // A change of isOnline repeats a request that failed offline.
  useEffect(() => {
    if (isAlertDue) sendScanAlert()
  }, [isAlertDue, isOnline, sendScanAlert])
}

export function useContactOwner(
  profile: PublicProfile
): UseMutationResult<Schemas['FinderMessageResponse'], Error, Schemas['MessageCreateRequest']> {
  const api = useApi()
  const { secureStorage, storage } = useServices()
  const { session } = useSessionState()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: async body => {
      const params = await buildFinderParams(profile.code, secureStorage)
      return getResponseData(api.POST('/public/{code}/messages', { params, body }))
    },
    onSuccess: async ({ threadToken, message }) => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.messaging })
      if (session) return
      const { name: petName, species } = profile
      const thread = { threadToken, petName, species, savedAt: message.sentAt }
      // The message is delivered, so a storage failure must not fail the form.
      await saveThread(storage, thread).catch(showErrorToast)
      void queryClient.invalidateQueries({ queryKey: queryKeys.savedThreads })
    },
  })
}

export function useReportProfile(
  code: string
): UseMutationResult<unknown, Error, Schemas['ProfileReportCreateRequest']> {
  const api = useApi()
  const params = { path: { code } }
  return useMutation({
    mutationFn: body => api.POST('/public/{code}/abuse-reports', { params, body }),
  })
}
