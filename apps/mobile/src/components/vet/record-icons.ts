import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Pill from 'lucide-react-native/icons/pill'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'

export const RECORD_ICONS = {
  vaccination: Syringe,
  visit: Stethoscope,
  medication: Pill,
  allergy: ShieldAlert,
  condition: HeartPulse,
}
