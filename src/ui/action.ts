/** A labeled command that a primitive renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}
