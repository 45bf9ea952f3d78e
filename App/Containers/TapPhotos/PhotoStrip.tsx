export function PhotoStrip(_props: {projectId: string; tapId: string}) {
  return null;
}
