import { FakeServices } from '@dev/fakes/services'
import { act, renderHook } from '@testing-library/react-native'
import type { PropsWithChildren } from 'react'
import { useForm } from 'react-hook-form'

import { ServicesProvider } from '@/providers/ServicesProvider'

import { useFormSubmit } from '../use-form-submit'

function Wrapper({ children }: PropsWithChildren) {
  return <ServicesProvider value={new FakeServices()}>{children}</ServicesProvider>
}

test('two taps before the next render submit once', async () => {
  jest.useFakeTimers()
  const onSubmit = jest.fn(() => Promise.resolve())
  const { result } = renderHook(() => useFormSubmit(useForm(), onSubmit), { wrapper: Wrapper })

  await act(async () => {
    result.current.submitForm()
    result.current.submitForm()
    await jest.runAllTimersAsync()
  })

  expect(onSubmit).toHaveBeenCalledTimes(1)
})
