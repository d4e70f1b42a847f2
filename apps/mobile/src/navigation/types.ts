import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { VetInfo, VetRecord } from '@/lib/vet/types'

export type CodePurpose = 'signUp' | 'signIn' | 'resetPassword'
export type PetTab = 'profile' | 'vet' | 'gallery' | 'qr'

export type TabParamList = {
  MyPets: undefined
  LostNearby: undefined
  Inbox: undefined
  Account: undefined
}

export type StackParamList = {
  Welcome: undefined
  SignIn: undefined
  RequestCode: { purpose: CodePurpose; email?: string }
  VerifyCode: { email: string }
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  ReportLost: { petId: string }
  UnsentChanges: undefined
  PetForm: { petId?: string }
  ClinicForm: { vetInfo: VetInfo }
  /** Edits `record`, adds the follow-up of `previousRecord`, or adds a blank record. */
  VetRecordForm: { petId: string; record?: VetRecord; previousRecord?: VetRecord }
  PetDetail: { petId: string; tab?: PetTab }
  Poster: { petId: string }
  Thread: { threadId: string }
  FoundPet: undefined
  PublicProfile: { code: string }
  FinderThread: { threadToken: string }
  ReplyNotification: { threadId: string }
}

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
