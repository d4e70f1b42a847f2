import Bird from 'lucide-react-native/icons/bird'
import Cat from 'lucide-react-native/icons/cat'
import Dog from 'lucide-react-native/icons/dog'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Rabbit from 'lucide-react-native/icons/rabbit'
import Turtle from 'lucide-react-native/icons/turtle'

export const SPECIES_ICONS = {
  dog: Dog,
  cat: Cat,
  bird: Bird,
  rabbit: Rabbit,
  reptile: Turtle,
  other: PawPrint,
}
