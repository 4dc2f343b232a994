interface HelpTextSegment {
  text: string;
  isLabel: boolean;
}

/** Splits Help text at the `**` delimiters that enclose the label of a control. */
export function splitByLabels(markedText: string): HelpTextSegment[] {
  return markedText.split("**").map((text, index) => ({ text, isLabel: index % 2 === 1 }));
}
