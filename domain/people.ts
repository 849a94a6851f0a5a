export interface User {
  id: string;
  authSubject: string;
  displayName: string;
  email: string;
  createdAt: string;
}
