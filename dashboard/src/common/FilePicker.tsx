import { FileInput } from "@mantine/core";
import { IoDocumentAttachOutline } from "react-icons/io5";

interface FilePickerProps {
  label: string;
  description: string;
  accept: string;
  file: File | undefined;
  onPick: (file: File) => void;
}

export function FilePicker({ file, onPick, ...inputProps }: FilePickerProps) {
  return (
    <FileInput
      {...inputProps}
      placeholder="Choose a file"
      leftSection={<IoDocumentAttachOutline size={18} />}
      value={file ?? null}
      onChange={(pickedFile) => pickedFile && onPick(pickedFile)}
      // Otherwise, choosing a corrected file with the same name fires no change event.
      fileInputProps={{ onClick: ({ currentTarget }) => (currentTarget.value = "") }}
    />
  );
}
