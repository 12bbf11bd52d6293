/** The props of the native PDF view that the entry point injects. The view fills its parent. */
export interface PdfViewProps {
  /** From `FileSystem.getUri`. */
  uri: string;
  onError: (error: unknown) => void;
}
