import { useNavigation } from '@react-navigation/native';
import { CopyForm } from '../modules/menuImport';
import { WithCatalog } from '../modules/menus';

export function MenuCopyScreen() {
  const { goBack } = useNavigation();
  return (
    <WithCatalog title="Copy a menu" onBack={goBack}>
      {(catalog) => <CopyForm catalog={catalog} onClose={goBack} />}
    </WithCatalog>
  );
}
