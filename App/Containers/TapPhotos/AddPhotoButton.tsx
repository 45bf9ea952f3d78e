export function AddPhotoButton(_props: {projectId: string; tapId: string}) {
  return null;
}
