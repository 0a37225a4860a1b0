// Autolinking exits 0 when it omits a module, and it copies class names from
// expo-module.config.json without reading the sources. This script checks both.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_NAME = 'store-billing';
const CLASS_NAME = 'StoreBillingModule';
const KOTLIN_PACKAGE = 'expo.modules.storebilling';

interface ApplePackage {
  packageName: string;
  pods: { podspecDir: string }[];
  modules: { class: string }[];
}

interface AndroidPackage {
  packageName: string;
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

function resolvePackage<Package extends ApplePackage | AndroidPackage>(
  platform: 'apple' | 'android',
): Package {
  const output = execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`, {
    encoding: 'utf8',
  });
  const { modules } = JSON.parse(output) as { modules: Package[] };
  const resolvedPackage = modules.find(({ packageName }) => packageName === PACKAGE_NAME);
  assert(resolvedPackage, `Autolinking omits ${PACKAGE_NAME} on platform ${platform}`);
  return resolvedPackage;
}

function assertDeclaration(filePath: string, declaration: string): void {
  const pattern = new RegExp(`\\b${declaration}\\b`);
  assert(pattern.test(readFileSync(filePath, 'utf8')), `${filePath} lacks "${declaration}"`);
}

function checkApplePackage(): void {
  const { pods, modules } = resolvePackage<ApplePackage>('apple');
  const pod = pods[0];
  assert(pod, `${PACKAGE_NAME} has no pod`);
  assert(
    modules.some((entry) => entry.class === CLASS_NAME),
    `Autolinking omits the Swift class ${CLASS_NAME}`,
  );
  assertDeclaration(path.join(pod.podspecDir, `${CLASS_NAME}.swift`), `class ${CLASS_NAME}`);
}

function checkAndroidPackage(): void {
  const project = resolvePackage<AndroidPackage>('android').projects?.[0];
  assert(project, `${PACKAGE_NAME} has no Gradle project`);
  assert(
    project.modules.some(({ classifier }) => classifier === `${KOTLIN_PACKAGE}.${CLASS_NAME}`),
    `Autolinking omits the Kotlin class ${KOTLIN_PACKAGE}.${CLASS_NAME}`,
  );
  const directory = path.join(project.sourceDir, 'src/main/java', ...KOTLIN_PACKAGE.split('.'));
  const filePath = path.join(directory, `${CLASS_NAME}.kt`);
  assertDeclaration(filePath, `package ${KOTLIN_PACKAGE}`);
  assertDeclaration(filePath, `class ${CLASS_NAME}`);
}

checkApplePackage();
checkAndroidPackage();
console.log(`Autolinking resolves ${PACKAGE_NAME} on iOS and Android.`);
