import 'expo-router/entry'
import '@/services/backgroundPolling'
