# Fails an Xcode release build unless the settings that react-native-config compiles in are valid.
require_relative '../node_modules/react-native-config/ios/ReactNativeConfig/ReadDotEnv'

app_settings, = read_dot_env(File.expand_path('..', __dir__))

unless app_settings['API_URL'].to_s.match?(%r{\Ahttps://\S+\z})
  abort 'error: A release build requires API_URL=https://... in .env. See .env.example.'
end

if app_settings.size > 1
  abort 'error: .env must set only API_URL, because its values are compiled into the app.'
end
