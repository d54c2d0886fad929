declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
