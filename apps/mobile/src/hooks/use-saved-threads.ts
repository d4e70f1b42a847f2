import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query'

import { queryKeys } from '@/lib/cache/query-keys'
import { listSavedThreads, removeSavedThread, type SavedThread } from '@/lib/finder/saved-threads'
import { useServices } from '@/providers/ServicesProvider'
import { showErrorToast } from '@/store/toast-store'

export function useSavedThreads(): SavedThread[] {
  const { storage } = useServices()
  const { data: threads = [] } = useQuery({
    queryKey: queryKeys.savedThreads,
    queryFn: () => listSavedThreads(storage),
  })
  return threads
}

export function useRemoveSavedThread(): UseMutationResult<void, Error, SavedThread> {
  const { storage } = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: thread => removeSavedThread(storage, thread.threadToken),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.savedThreads }),
    onError: error => showErrorToast(error),
  })
}
