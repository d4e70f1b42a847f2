import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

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
  VerifyCode: { email: string; password?: string }
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  ReportLost: { petId: string }
  UnsentChanges: undefined
  PetForm: { petId?: string }
  PetDetail: { petId: string; tab?: PetTab }
  Poster: { petId: string }
  Thread: { threadId: string }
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
